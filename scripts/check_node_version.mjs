// Plain JavaScript, because it has to run on the Node versions that it rejects.
const MINIMUM_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MINIMUM_MAJOR_VERSION) {
    const requirement = `Chancery needs Node ${MINIMUM_MAJOR_VERSION} or later, but this is Node ${process.versions.node}`;
    process.stderr.write(`${requirement}: install it from https://nodejs.org, then run "npm ci" again.\n`);
    process.exit(1);
}
