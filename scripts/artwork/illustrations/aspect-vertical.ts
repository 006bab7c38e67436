import { createAspectSample } from '../motifs/samples';

export default createAspectSample('9:16', 180);
