export * from 'react-native-web';

// react-native-dialog calls this while it builds its styles, on every platform.
export const PlatformColor = () => 'transparent';
