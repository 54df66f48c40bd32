// npm runs this to pack the project or install it from git, which need the build. It also runs it
// after each install inside a checkout, which does not.
const isInstallInCheckout =
  ['install', 'ci'].includes(process.env.npm_command) &&
  process.env.INIT_CWD?.startsWith(process.cwd());

if (!isInstallInCheckout) {
  process.argv[2] = 'build';
  await import('./run.mjs');
}
