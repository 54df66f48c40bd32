// react-native-svg in the production web build. Its own web components parse every attribute in
// JavaScript, which a browser does by itself, and each row of a list has two icons.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
