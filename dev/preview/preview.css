/* react-native-web ignores `thumbColor` on a switch that is on, and paints its own teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
