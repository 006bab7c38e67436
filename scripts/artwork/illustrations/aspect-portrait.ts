import { createAspectSample } from '../motifs/samples';

export default createAspectSample('4:5', 216);
