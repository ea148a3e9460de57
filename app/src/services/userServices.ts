// Every module that calls `registerUserService`. On the web most screens load later, which for these would be after the start.
import './session';
import '../lib/feedback';
import '../lib/pickFiles';
import '../lib/preferences';
import '../lib/saveFile';
import './outbox';
import './transcripts';
import './uploader';
import './watchProgress';
