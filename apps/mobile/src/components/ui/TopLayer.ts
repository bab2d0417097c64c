// A phone's sheet is a window of its own, and mounts its own toasts.
export { Fragment as TopLayer } from 'react';
