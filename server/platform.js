import { UserError } from './errors.js';

/** The platforms that @valhallajs/valhallajs ships binaries for. */
const SUPPORTED = ['linux/x64', 'linux/arm64', 'darwin/arm64'];

export function assertSupportedPlatform({ platform, arch } = process) {
  if (SUPPORTED.includes(`${platform}/${arch}`)) return;
  throw new UserError(
    `${platform}/${arch} is not supported: the router runs on Linux and on Apple-silicon macOS. On Windows, use WSL.`,
  );
}
