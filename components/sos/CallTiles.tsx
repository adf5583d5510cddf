import {
  Card,
  Column,
  createStyles,
  Icon,
  type IconName,
  Row,
  spacing,
  Text,
} from '@/design-system';
import type { Hotline } from '@/services/api/generated';

import { AMBULANCE_NUMBER, POLICE_NUMBER } from './hotlines';
import { useCallHotline } from './useHotlines';

interface CallTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isEmergency?: boolean;
  onPress: () => void;
}

function CallTile({ icon, title, subtitle, isEmergency, onPress }: CallTileProps) {
  const styles = useStyles();
  const color = isEmergency ? 'onAccent' : 'text';
  return (
    <Card
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, isEmergency && styles.emergencyTile]}
    >
      <Icon name={icon} size={22} color={color} />
      <Column>
        <Text
          variant={isEmergency ? 'title' : 'cardTitle'}
          color={color}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Text
          variant={isEmergency ? 'captionStrong' : 'caption'}
          color={isEmergency ? 'onAccent' : 'secondary'}
          maxFontSizeMultiplier={1.4}
        >
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

interface CallTilesProps {
  towingHotline?: Hotline;
  insurer?: Hotline;
  onChooseInsurer: () => void;
}

/** The four calls that take one tap. */
export function CallTiles({ towingHotline, insurer, onChooseInsurer }: CallTilesProps) {
  const callHotline = useCallHotline();
  return (
    <>
      <Row gap="md" align="stretch">
        <CallTile
          isEmergency
          icon="call"
          title={POLICE_NUMBER}
          subtitle="Police"
          onPress={() => callHotline(POLICE_NUMBER)}
        />
        <CallTile
          isEmergency
          icon="call"
          title={AMBULANCE_NUMBER}
          subtitle="Ambulance, fire"
          onPress={() => callHotline(AMBULANCE_NUMBER)}
        />
      </Row>
      <Row gap="md" align="stretch">
        {towingHotline && (
          <CallTile
            icon="car-outline"
            title="Towing"
            subtitle={towingHotline.label}
            onPress={() => callHotline(towingHotline.number)}
          />
        )}
        <CallTile
          icon={insurer ? 'shield-checkmark-outline' : 'add-circle-outline'}
          title="My insurer"
          subtitle={insurer?.label ?? 'Choose yours to call in one tap'}
          onPress={insurer ? () => callHotline(insurer.number) : onChooseInsurer}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { flex: 1, paddingRight: spacing.sm },
  emergencyTile: { backgroundColor: colors.emergency, borderColor: colors.emergency },
}));
