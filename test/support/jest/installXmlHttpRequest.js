const NodeXMLHttpRequest = require('xhr2');

// Firestore's React Native build talks through XMLHttpRequest. It sends an empty
// body with GET, about which xhr2 would warn each time.
global.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
};
