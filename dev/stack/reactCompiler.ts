/** React Compiler for the bundlers that do not read babel.config.js: Vite and esbuild. */
import { transformAsync } from '@babel/core';

/** Matches the paths of the app's components and hooks. */
export const REACT_SOURCE_PATTERN =
  /\/src\/(components|hooks|navigation|screens)\/.*\.tsx?$/;

/** Returns TypeScript, with its types and JSX left for the bundler. */
export async function compileReactSource(source: string, filename: string) {
  const result = await transformAsync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.tsx')
        ? ['typescript', 'jsx']
        : ['typescript'],
    },
    plugins: ['babel-plugin-react-compiler'],
  });
  return result!.code!;
}
