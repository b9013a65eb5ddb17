import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** For what navigates from outside a screen, such as a tapped push. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
