import { getCategoryIcon } from '@/components/common/categoryIcons';
import { Card, Fact, Row, Section, spacing } from '@/design-system';

import { useServices } from './useServices';

export function ServicesSection({ serviceIds }: { serviceIds: string[] }) {
  const services = useServices().filter(({ id }) => serviceIds.includes(id));
  return (
    <Section title="Services">
      <Card>
        <Row wrap gap="md" style={{ columnGap: spacing.xl }}>
          {services.map(({ id, name }) => (
            <Fact key={id} icon={getCategoryIcon(id)} label={name} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
