import { Switch as BrowserSwitch, type SwitchProps } from 'react-native';

/** In a browser the thumb of a switch that is on has a colour prop of its own. */
export function Switch(props: SwitchProps) {
  const browserProps = { activeThumbColor: props.thumbColor };
  return <BrowserSwitch {...props} {...browserProps} />;
}
