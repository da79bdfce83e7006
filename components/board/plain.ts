// The parts that cards and lanes are made of. On the web they have lighter twins.
export { Pressable, Text, View } from 'react-native';
