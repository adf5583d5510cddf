import { createStyles, fontFamilies, radii, spacing, typography } from '@/design-system';

// Poppins ships one file for each weight and no italic, so emphasis changes the family.
const strong = { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' } as const;
const block = { marginTop: 0, marginBottom: spacing.lg };
const listMarker = { width: spacing.xl, marginLeft: 0, marginRight: spacing.xs };
const cell = { paddingHorizontal: spacing.md, paddingVertical: 10 };

/** Overrides the library's defaults, which are for a light theme. The keys are its node types. */
export const useMarkdownStyles = createStyles((colors) => {
  const code = { backgroundColor: colors.raised, borderWidth: 0, borderRadius: radii.plate };
  return {
    body: { ...typography.body, fontSize: 16, lineHeight: 26, color: colors.text },
    paragraph: block,
    heading1: typography.heading,
    heading2: typography.subheading,
    heading3: typography.cardTitle,
    heading4: typography.label,
    heading5: typography.label,
    heading6: typography.label,
    strong,
    em: { fontFamily: fontFamilies.medium, fontStyle: 'normal' },
    link: { color: colors.brand },
    bullet_list: { marginBottom: spacing.sm },
    ordered_list: { marginBottom: spacing.sm },
    list_item: { marginBottom: spacing.sm },
    bullet_list_icon: { ...listMarker, ...strong, color: colors.brand, textAlign: 'center' },
    ordered_list_icon: {
      ...listMarker,
      ...strong,
      width: 'auto',
      minWidth: spacing.xl,
      color: colors.brand,
    },
    blockquote: {
      ...block,
      marginLeft: 0,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 0,
      borderRadius: radii.card,
      backgroundColor: colors.brandFill,
    },
    table: {
      ...block,
      ...typography.caption,
      overflow: 'hidden',
      borderRadius: radii.card,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    thead: { backgroundColor: colors.raised },
    tr: { marginBottom: -1, borderColor: colors.hairline },
    th: { ...cell, ...strong },
    td: cell,
    hr: { marginVertical: spacing.lg, backgroundColor: colors.strong },
    code_inline: { ...code, padding: 0 },
    code_block: { ...code, ...block },
    fence: { ...code, ...block },
  };
});
