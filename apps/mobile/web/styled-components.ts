import { cssInterop } from 'nativewind';
import { ScrollView, TextInput, View } from 'react-native';

// In a browser, classes reach these components and the kit's own, and no others.
cssInterop(View, { className: 'style' });
cssInterop(TextInput, { className: 'style' });
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
