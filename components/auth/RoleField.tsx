import {
  Column,
  createStyles,
  Field,
  Icon,
  IconDisc,
  type IconName,
  playSelectionHaptic,
  radii,
  ScalePressable,
  spacing,
  Text,
} from '@/design-system';
import type { Role } from '@/services/api/generated';

const LABEL = 'How will you use Pitkaki?';

const ROLE_OPTIONS: { role: Role; icon: IconName; title: string; description: string }[] = [
  {
    role: 'motorist',
    icon: 'car-outline',
    title: "I'm a motorist",
    description: 'Get quotes and track repairs.',
  },
  {
    role: 'workshop',
    icon: 'construct-outline',
    title: 'I work at a workshop',
    description: 'Send quotes and manage jobs.',
  },
];

interface RoleFieldProps {
  value: Role | undefined;
  onChange: (role: Role) => void;
  error?: string;
}

export function RoleField({ value, onChange, error }: RoleFieldProps) {
  const styles = useStyles();
  return (
    <Field label={LABEL} error={error} hint="You can't change this later.">
      <Column role="radiogroup" aria-label={LABEL} gap="sm">
        {ROLE_OPTIONS.map(({ role, icon, title, description }) => (
          <ScalePressable
            key={role}
            role="radio"
            aria-checked={role === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(role);
            }}
            style={[styles.option, role === value && styles.selected]}
          >
            <IconDisc name={icon} size={44} />
            <Column fill>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="secondary">
                {description}
              </Text>
            </Column>
            <Icon
              name={role === value ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={role === value ? 'brand' : 'placeholder'}
            />
          </ScalePressable>
        ))}
      </Column>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
}));
