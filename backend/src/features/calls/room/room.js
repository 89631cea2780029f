/* global window, document, location, RTCPeerConnection, MediaStream */
// One side of a call. The app sends RoomOrders and hears RoomReports, both defined in core.

const RETRY_LOST_MS = 4000;
const RETRY_UNANSWERED_MS = 15000;
const GIVE_UP_MS = 45000;
const GATHER_MS = 150;
const MAX_CANDIDATES = 40;
// Small enough for 3G.
const PICTURE = {facingMode: 'user', width: 320, height: 240, frameRate: 15};

const [voice, peerView, ownView] = ['voice', 'peer', 'own'].map(id => document.getElementById(id));

let orders;
let microphone;
let camera = null;
/** The current attempt: {id, connection, sdp, candidates, peerSdp, peerCandidates}. */
let attempt;
let lastStamp = 0;
let work = Promise.resolve();
let publishTimer;
let retryTimer;
let giveUpTimer;

function report(type, facts) {
  const text = JSON.stringify({type, ...facts});
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, location.origin);
}

/** Rises across a reload of this page too. */
const stamp = () => (lastStamp = Math.max(lastStamp + 1, Date.now()));

/** One step at a time. A step that fails leaves the link down, which the timers deal with. */
function enqueue(step) {
  work = work.then(step).catch(console.warn);
}

function publish() {
  if (publishTimer) return;
  publishTimer = setTimeout(() => {
    publishTimer = undefined;
    if (!attempt?.sdp) return;
    const {id, sdp, candidates} = attempt;
    const signal = {revision: stamp(), attempt: id, sdp, candidates, camera: camera !== null};
    report('signal', {signal});
  }, GATHER_MS);
}

function awaitLink(retryAfterMs) {
  giveUpTimer ??= setTimeout(() => report('failed'), GIVE_UP_MS);
  clearTimeout(retryTimer);
  if (orders.offers) retryTimer = setTimeout(() => enqueue(offer), retryAfterMs);
}

function onLinkChange({target: {connectionState}}) {
  if (connectionState === 'connected') {
    clearTimeout(retryTimer);
    giveUpTimer = void clearTimeout(giveUpTimer);
    report('connected');
  } else if (connectionState === 'disconnected' || connectionState === 'failed') {
    report('reconnecting');
    awaitLink(RETRY_LOST_MS);
  }
}

/** A fresh connection each time recovers alike from a new network and from a reloaded peer. */
function begin(id) {
  attempt?.connection.close();
  const connection = new RTCPeerConnection({...orders.ice, bundlePolicy: 'max-bundle'});
  const candidates = [];
  connection.onconnectionstatechange = onLinkChange;
  connection.onicecandidate = ({candidate}) => {
    if (!candidate?.candidate || candidates.length === MAX_CANDIDATES) return;
    candidates.push(candidate.candidate);
    publish();
  };
  connection.ontrack = ({track}) => {
    (track.kind === 'audio' ? voice : peerView).srcObject = new MediaStream([track]);
  };
  attempt = {id, connection, candidates, peerCandidates: 0};
  awaitLink(RETRY_UNANSWERED_MS);
  return connection;
}

async function sendTracks() {
  for (const line of attempt?.connection.getTransceivers() ?? []) {
    line.direction = 'sendrecv';
    await line.sender.replaceTrack(line.receiver.track.kind === 'audio' ? microphone : camera);
  }
}

async function describe(make) {
  await sendTracks();
  const description = await make();
  await attempt.connection.setLocalDescription(description);
  attempt.sdp = description.sdp;
  publish();
}

async function offer() {
  const connection = begin(stamp());
  // Video has its line from the start, so that the camera needs no second negotiation.
  connection.addTransceiver('audio');
  connection.addTransceiver('video');
  await describe(() => connection.createOffer());
}

async function hear({attempt: id, sdp, candidates, camera: peerCamera}) {
  if (!orders.offers && id !== attempt?.id) begin(id);
  if (id !== attempt.id) return;
  const {connection} = attempt;
  // A second answer comes from a peer that has restarted.
  if (orders.offers && attempt.peerSdp && attempt.peerSdp !== sdp) return offer();
  if (!attempt.peerSdp) {
    attempt.peerSdp = sdp;
    await connection.setRemoteDescription({type: orders.offers ? 'answer' : 'offer', sdp});
    if (!orders.offers) await describe(() => connection.createAnswer());
  }
  peerView.hidden = !peerCamera;
  while (attempt.peerCandidates < candidates.length) {
    const candidate = candidates[attempt.peerCandidates++];
    await connection.addIceCandidate({candidate, sdpMLineIndex: 0}).catch(console.warn);
  }
}

async function open(constraints, refusal) {
  try {
    return (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0];
  } catch {
    report(refusal);
    return null;
  }
}

async function switchCamera() {
  camera?.stop();
  camera = orders.camera ? await open({video: PICTURE}, 'no_camera') : null;
  ownView.srcObject = camera && new MediaStream([camera]);
  ownView.hidden = !camera;
  await sendTracks();
  publish();
}

async function obey() {
  if (microphone === undefined) {
    microphone = await open({audio: true}, 'no_microphone');
    awaitLink(RETRY_UNANSWERED_MS);
  }
  if (!microphone) return;
  microphone.enabled = !orders.muted;
  if (orders.offers && !attempt) await offer();
  if (orders.peerSignal) await hear(orders.peerSignal);
  if (orders.camera !== (camera !== null)) await switchCamera();
}

window.addEventListener('message', ({origin, source, data}) => {
  if (origin !== location.origin || source !== window.parent) return;
  orders = JSON.parse(data);
  // Mute must not wait behind a slow step.
  if (microphone) microphone.enabled = !orders.muted;
  enqueue(obey);
});

report('ready');
