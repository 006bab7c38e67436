import { createAspectSample } from '../motifs/samples';

export default createAspectSample('16:9', 320);
