import { ScrollView } from 'react-native';

// Reanimated warns of a scroll view without a native tag, and the preset's mock has none.
ScrollView.prototype.getScrollableNode = () => 1;
