@font-face {
  font-family: Geist-Regular;
  src: url('../../apps/mobile/src/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-Medium;
  src: url('../../apps/mobile/src/assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
