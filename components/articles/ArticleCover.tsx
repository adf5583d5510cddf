import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, radii, useColors } from '@/design-system';
import type { Article } from '@/services/api/generated';

import { getCoverMotif } from './coverMotif';

// A skyline and a road, in a 320 by 160 box whose middle square also works alone.
const FAR_BUILDINGS =
  'M0 132V92h18V70h22v34h12V58h24v74ZM196 132V96h16V64l20-10v50h14V84h20v48ZM292 132V74h28v58Z';
const NEAR_BUILDINGS =
  'M10 132v-26h34v26ZM84 132v-30h22v12h18v18ZM232 132l5-44h9v44ZM254 132l5-44h9v44ZM276 132l5-44h9v44ZM226 80h72q-2 6-10 6h-56q-5 0-6-6Z';
const ROAD = 'M0 132h320v28H0Z';
const LANE_LINE = 'M4 146h316';

const THUMBNAIL_SIZE = 88;

interface ArticleCoverProps {
  article: Article;
  isThumbnail?: boolean;
}

/** A drawing, with `coverUrl` on top of it once that has loaded. */
export function ArticleCover({ article, isThumbnail }: ArticleCoverProps) {
  const colors = useColors();
  const { icon, tone } = getCoverMotif(article);
  const backgroundColor = colors[`${tone}Fill`];

  return (
    <View
      aria-hidden
      style={[styles.frame, isThumbnail ? styles.thumbnail : styles.banner, { backgroundColor }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
          <Circle cx={160} cy={80} r={70} fill={colors[tone]} opacity={0.07} />
          <Path d={FAR_BUILDINGS} fill={colors[tone]} opacity={0.1} />
          <Path d={NEAR_BUILDINGS} fill={colors[tone]} opacity={0.24} />
          <Path d={ROAD} fill={colors[tone]} opacity={0.85} />
          <Path d={LANE_LINE} stroke={backgroundColor} strokeWidth={3} strokeDasharray="18 14" />
          <Circle cx={160} cy={80} r={42} fill={colors.card} />
        </Svg>
      </View>
      <Icon name={icon} size={isThumbnail ? 24 : 42} color={tone} />
      {article.coverUrl && (
        <Image
          source={article.coverUrl}
          recyclingKey={article.id}
          accessibilityLabel=""
          transition={220}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
  },
  banner: { width: '100%', aspectRatio: 2 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
