const http = require("node:http");

// With --inspect-functions, the Firebase CLI names the next function over IPC and then sends the
// request. On a reused socket the request can overtake that message and reach the wrong function.
http.globalAgent = new http.Agent({ keepAlive: false });
