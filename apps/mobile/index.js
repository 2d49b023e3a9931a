// Hermes has no `crypto`, and every id is made from it.
import 'react-native-get-random-values';
import './src/main';
