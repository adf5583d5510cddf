import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { sizes } from '../tokens/metrics';

/** Returns to the previous screen, or to the first one when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}

interface HeaderProps {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, children, action }: HeaderProps) {
  return (
    <Row gap="md">
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Column fill>
        {children}
        {title ? (
          <Text variant="cardTitle" align="center" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
      </Column>
      <View style={{ minWidth: sizes.touchTarget }}>{action}</View>
    </Row>
  );
}

/** Beside an action, a longer title is set smaller, on up to two lines. */
const MAX_LARGE_TITLE_LENGTH = 8;

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, overline, action }: TabHeaderProps) {
  const isLong = action !== undefined && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Row style={{ minHeight: sizes.touchTarget }}>
      <Column fill>
        {overline ? (
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={isLong ? 'subheading' : 'title'}
          role="heading"
          numberOfLines={isLong ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
