// Every phone entry imports this module first. The order is significant.
import 'react-native-get-random-values';
import './imageView/expoEnvironment';
// Expo modules import `expo`, which replaces URL and TextDecoder. Evaluating it
// here keeps those globals from changing when the first photo is displayed.
import 'expo';
