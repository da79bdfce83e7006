// Browsers and Node have the whole `TextDecoder`. The phone's twin adds what is missing there.
export {};
