import { StyleSheet } from 'react-native';

export const bannerStyles = StyleSheet.create({ strip: { borderRadius: 0 } });
