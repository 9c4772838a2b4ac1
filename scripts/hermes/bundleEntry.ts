import path from 'node:path';
import {loadConfig, mergeConfig, runBuild} from 'metro';

export interface Bundle {
  code: string;
  /** The content of each bundled file as Metro read it, by path. */
  sources: Map<string, Buffer>;
}

/** Bundles `entryPath` with the app's Metro configuration in production mode. */
export async function bundleEntry(
  entryPath: string,
  projectDirectory: string,
  babelProfile: 'default' | 'hermes-stable',
): Promise<Bundle> {
  const sources = new Map<string, Buffer>();
  const isOutsideProject = path.relative(projectDirectory, entryPath).startsWith('..');
  const config = mergeConfig(await loadConfig({cwd: projectDirectory}), {
    reporter: {update: () => {}},
    watchFolders: [projectDirectory, ...(isOutsideProject ? [path.dirname(entryPath)] : [])],
    resolver: {useWatchman: false, nodeModulesPaths: [path.join(projectDirectory, 'node_modules')]},
    serializer: {
      processModuleFilter: module => {
        if (path.isAbsolute(module.path)) {
          sources.set(module.path, module.getSource());
        }
        return true;
      },
    },
  });
  const {code} = await runBuild(config, {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
    unstable_transformProfile: babelProfile,
  });
  return {code, sources};
}
