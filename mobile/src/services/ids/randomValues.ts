// Hermes has no `crypto`; this installs the platform's secure generator.
import 'react-native-get-random-values';
