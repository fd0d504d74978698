export { default as symptomIcon } from 'lucide-react-native/icons/activity';
