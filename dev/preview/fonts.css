/* Each file is a family of its own, as on a phone. The weight range stops synthetic bolding. */

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../packages/design/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../packages/design/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../packages/design/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../packages/design/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../packages/design/fonts/Inter-ExtraBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
