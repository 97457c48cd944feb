/** What code can be coloured as, by the name that Markdown uses. */
export const CODE_LANGUAGES = {
  bash: 'Shell',
  c: 'C',
  css: 'CSS',
  go: 'Go',
  html: 'HTML',
  java: 'Java',
  javascript: 'JavaScript',
  json: 'JSON',
  kotlin: 'Kotlin',
  python: 'Python',
  rust: 'Rust',
  sql: 'SQL',
  typescript: 'TypeScript',
  yaml: 'YAML',
};

const SHORT_NAMES = {
  js: 'javascript',
  ts: 'typescript',
  py: 'python',
  sh: 'bash',
  yml: 'yaml',
  rs: 'rust',
  kt: 'kotlin',
};

export const fullLanguage = (name) => SHORT_NAMES[name] ?? name;

export const languageLabel = (name) => CODE_LANGUAGES[fullLanguage(name)] ?? name;
