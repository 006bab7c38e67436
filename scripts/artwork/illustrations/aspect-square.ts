import { createAspectSample } from '../motifs/samples';

export default createAspectSample('1:1', 240);
