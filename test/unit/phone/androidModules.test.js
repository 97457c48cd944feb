// What Android's build tools would look up in each of our modules.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { parseXMLAsync } = createRequire(import.meta.url)('expo/config-plugins').XML;

const MODULES = new URL('../../../mobile-app/modules/', import.meta.url);

const namesIn = (text, pattern, separator) => [...text.matchAll(pattern)].map(([, ...parts]) => parts.join(separator));

describe.each(readdirSync(MODULES).filter((name) => existsSync(new URL(`${name}/android`, MODULES))))('%s', (name) => {
  const main = new URL(`${name}/android/src/main/`, MODULES);
  const files = readdirSync(main, { recursive: true });
  const textsOf = (extension) =>
    files.filter((file) => file.endsWith(extension)).map((file) => readFileSync(new URL(file, main), 'utf8'));
  const [xml, kotlin] = ['.xml', '.kt'].map((extension) => textsOf(extension).join('\n'));

  it('has well-formed XML, with every resource that it names', async () => {
    await Promise.all(textsOf('.xml').map((text) => parseXMLAsync(text)));
    const defined = [
      ...namesIn(files.join('\n'), /^res.(\w+).(\w+)\.xml$/gm, '/'),
      ...namesIn(xml, /<(color|string|style) name="([\w.]+)"/g, '/'),
      ...namesIn(xml, /@\+(id)\/(\w+)/g, '/'),
    ];
    const named = [...namesIn(xml, /@(\w+)\/([\w.]+)/g, '/'), ...namesIn(kotlin, /(?<![.\w])R\.(\w+)\.(\w+)/g, '/')];
    expect(named.filter((resource) => !defined.includes(resource))).toEqual([]);
  });

  it('has every class that its manifest and config name', () => {
    const config = readFileSync(new URL(`${name}/expo-module.config.json`, MODULES), 'utf8');
    const defined = textsOf('.kt').flatMap((text) =>
      namesIn(text, /^class (\w+)/gm).map((className) => `${namesIn(text, /^package (.+)/g)}.${className}`),
    );
    const named = namesIn(xml + config, /"(app\.morrowleaf\.[\w.]+)"/g);
    expect(named).not.toEqual([]);
    expect(named.filter((className) => !defined.includes(className))).toEqual([]);
  });
});
