/** Metro bundles style sheets for the web. */
declare module '*.css';
