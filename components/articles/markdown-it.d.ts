// react-native-markdown-display re-exports this package without its types.
declare module 'markdown-it' {
  interface MarkdownIt {
    validateLink: (url: string) => boolean;
  }
  function MarkdownIt(options: { html: boolean; typographer: boolean }): MarkdownIt;
  export default MarkdownIt;
}
