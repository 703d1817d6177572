export { openURL as openWebPage } from 'expo-linking';
