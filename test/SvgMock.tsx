import Svg, { type SvgProps } from 'react-native-svg';

/** Replaces every imported `.svg` file, which Metro would compile to a component. */
export default function SvgMock(props: SvgProps) {
  return <Svg {...props} />;
}
