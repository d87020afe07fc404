import { TextField } from '../base/index.js';

export const EmailField = (props) => (
  <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} placeholder="name@example.org" {...props} />
);
