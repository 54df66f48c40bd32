import { groundOf, type WindowTheme } from './palette';

/** Themes the page, and leaves its colours for public/index.html to paint before the app loads. */
export function applyWindowTheme({ theme, darkScheme, scheme }: WindowTheme): void {
  const { style } = document.documentElement;
  style.backgroundColor = groundOf(scheme);
  style.colorScheme = scheme === 'light' ? 'light' : 'dark';
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', groundOf(scheme));
  localStorage.setItem('window-theme', JSON.stringify({ theme, dark: groundOf(darkScheme) }));
}
