// Nothing on the web needs the gesture library, so the bundle leaves it out.
export { Fragment as GestureRoot } from 'react';
