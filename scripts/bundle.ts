import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];
const ROOT = path.resolve(import.meta.dirname, '..');
const PACKAGES = path.join(ROOT, 'node_modules');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Anchored at the project's root, because libraries have such folders too.
const FORBIDDEN_SOURCES = [
  /^dev\//,
  /^server\//,
  /(^|\/)node_modules\/react-native-web\//,
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function run(program: string, options: string[]): void {
  execFileSync(program, options, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(
  platform: Platform,
  bundle: string,
  sourceMap: string,
): void {
  run(process.execPath, [
    path.join(PACKAGES, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also hand Hermes the bundle unminified.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${path.dirname(bundle)}`,
  ]);
}

function compileWithHermes(bundle: string, bytecode: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`Hermes has no compiler for ${process.platform}.`);
  }
  const options = ['-O', '-w', '-emit-binary', '-out', bytecode, bundle];
  run(path.join(PACKAGES, 'hermes-compiler/hermesc', compiler), options);
}

function readSources(sourceMap: string): string[] {
  const content: unknown = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const { sources } = sourceMapSchema.parse(content);
  return sources.map(source =>
    path.relative(ROOT, path.resolve(ROOT, source)).replaceAll(path.sep, '/'),
  );
}

function assertShippable(platform: Platform, sources: string[]): void {
  // If Metro wrote its paths another way, the check below would always pass.
  if (!sources.includes('index.js')) {
    throw new Error(`The ${platform} source map does not name index.js.`);
  }
  const forbidden = sources.filter(source =>
    FORBIDDEN_SOURCES.some(pattern => pattern.test(source)),
  );
  if (forbidden.length > 0) {
    const heading = `The ${platform} bundle holds files that must not ship:`;
    throw new Error([heading, ...forbidden].join('\n  '));
  }
}

function megabytes(file: string): string {
  return `${(statSync(file).size / 1_000_000).toFixed(1)} MB`;
}

function checkPlatform(platform: Platform, folder: string): void {
  const bundle = path.join(folder, `${platform}.js`);
  const sourceMap = path.join(folder, `${platform}.js.map`);
  const bytecode = path.join(folder, `${platform}.hbc`);

  buildBundle(platform, bundle, sourceMap);
  const sources = readSources(sourceMap);
  assertShippable(platform, sources);
  compileWithHermes(bundle, bytecode);

  console.log(
    `${platform}: ${sources.length} modules, ${megabytes(bundle)} of JavaScript, ${megabytes(bytecode)} of Hermes bytecode`,
  );
}

const outputFolder = mkdtempSync(path.join(tmpdir(), 'margenfox-bundle-'));
try {
  for (const platform of PLATFORMS) {
    checkPlatform(platform, outputFolder);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputFolder, { recursive: true, force: true });
}
