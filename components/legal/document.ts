import type { IconName } from '@/design-system';

export interface LegalDocument {
  title: string;
  icon: IconName;
  summary: string;
  sections: { title: string; paragraphs: string[]; link?: { label: string; url: string } }[];
}
