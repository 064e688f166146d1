import { radius } from '@hereabouts/design';
import { palettes } from '@hereabouts/design/tokens/colors';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

const SIZE = 220;
/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;
/** Dark on light in either scheme, since not every scanner reads an inverted code. */
const { text: ink, surface: paper } = palettes.light;

interface QrCodeProps {
  text: string;
  label: string;
}

export const QrCode = memo(function QrCode({ text, label }: QrCodeProps): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: paper, borderRadius: radius.card },
});
