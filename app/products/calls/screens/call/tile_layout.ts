export type Size = {width: number; height: number};
export type Frame = Size & {left: number; top: number};

const GAP = 8;
const STRIP_HEIGHT = 104;
const MAX_STRIP_TILE_WIDTH = 168;
const INSET_SCALE = 0.28;
const MAX_INSET_LENGTH = 220;
const PREFERRED_ASPECT_RATIO = 4 / 3;

function divideLength(length: number, count: number): number {
    return Math.max((length - (GAP * (count - 1))) / count, 0);
}

/** Centres an incomplete last row. */
function arrangeRows(tileCount: number, columnCount: number, tile: Size, stageWidth: number, top = 0): Frame[] {
    return Array.from({length: tileCount}, (_value, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const rowWidth = (Math.min(columnCount, tileCount - (rowIndex * columnCount)) * (tile.width + GAP)) - GAP;
        const left = ((stageWidth - rowWidth) / 2) + ((index % columnCount) * (tile.width + GAP));
        return {...tile, left, top: top + (rowIndex * (tile.height + GAP))};
    });
}

/** Equal tiles, in the number of columns that shows the largest picture. */
export function layOutGrid(tileCount: number, stage: Size): Frame[] {
    const candidates = Array.from({length: tileCount}, (_value, index) => {
        const columnCount = index + 1;
        const width = divideLength(stage.width, columnCount);
        const height = divideLength(stage.height, Math.ceil(tileCount / columnCount));
        return {columnCount, tile: {width, height}, pictureWidth: Math.min(width, height * PREFERRED_ASPECT_RATIO)};
    });
    const [best] = candidates.sort((first, second) => second.pictureWidth - first.pictureWidth);
    return best ? arrangeRows(tileCount, best.columnCount, best.tile, stage.width) : [];
}

/** The first tile fills the stage above a strip of the others. */
export function layOutPresentation(tileCount: number, stage: Size): Frame[] {
    const stripCount = tileCount - 1;
    const stripTop = Math.max(stage.height - STRIP_HEIGHT, GAP);
    const tile = {width: Math.min(divideLength(stage.width, stripCount), MAX_STRIP_TILE_WIDTH), height: STRIP_HEIGHT};
    const stripFrames = arrangeRows(stripCount, stripCount, tile, stage.width, stripTop);
    return [{left: 0, top: 0, width: stage.width, height: stripTop - GAP}, ...stripFrames];
}

/** The first tile fills the stage, and the second lies on its top right corner. */
export function layOutInset(stage: Size): Frame[] {
    const scale = Math.min(INSET_SCALE, MAX_INSET_LENGTH / Math.max(stage.width, stage.height));
    const width = stage.width * scale;
    return [{left: 0, top: 0, ...stage}, {left: stage.width - width - GAP, top: GAP, width, height: stage.height * scale}];
}
