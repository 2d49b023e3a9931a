/** The tested builds are made for this address, where the tests run a relay that they can cut. */
const PORT = 3900;

module.exports = { PORT, SERVER_URL: `http://127.0.0.1:${PORT}` };
