import 'styled-components/native/core';
import type { Theme } from './themes';

declare module 'styled-components/native/core' {
  export interface DefaultTheme extends Theme {}
}
