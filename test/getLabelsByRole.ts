import { screen } from '@testing-library/react-native';

/** Returns the labels of the matching controls, in the order in which they appear. */
export function getLabelsByRole(...query: Parameters<typeof screen.queryAllByRole>): string[] {
  return screen.queryAllByRole(...query).map(control => control.props.accessibilityLabel);
}
