// Loaded into a server with `--require`: its clock starts at CLOCK_STARTS_AT and runs on from there.
const realNow = Date.now;
const offset = Date.parse(process.env.CLOCK_STARTS_AT) - realNow();
Date.now = () => realNow() + offset;
