import { createMouthBadge } from '../motifs/samples';

export default createMouthBadge('closed');
