/** Union-find over positive labels, which start as sets of one. A set's root is its lowest label. */
export class DisjointSets {
  /** 0 for a root. */
  private readonly parentLabels: Int32Array;

  constructor(maxLabel: number) {
    this.parentLabels = new Int32Array(maxLabel + 1);
  }

  findRoot(label: number): number {
    const { parentLabels } = this;
    let root = label;
    while (parentLabels[root] !== 0) {
      root = parentLabels[root];
      parentLabels[label] = root;
    }
    return root;
  }

  mergeSets(firstLabel: number, secondLabel: number): void {
    const firstRoot = this.findRoot(firstLabel);
    const secondRoot = this.findRoot(secondLabel);
    if (firstRoot < secondRoot) {
      this.parentLabels[secondRoot] = firstRoot;
    } else if (secondRoot < firstRoot) {
      this.parentLabels[firstRoot] = secondRoot;
    }
  }
}
