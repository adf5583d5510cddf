import { Switch as BrowserSwitch, type SwitchProps } from 'react-native';

/** A browser's switch has its own colour prop for the on state, and would take focus from its row. */
export function Switch(props: SwitchProps) {
  const browserProps = { activeThumbColor: props.thumbColor, inert: true };
  return <BrowserSwitch {...props} {...browserProps} />;
}
