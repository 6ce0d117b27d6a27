import { sampleWave, SCENE_HEIGHT, type ScenePainter, wrapPosition } from './scene-painter';

const HORIZON_Y = 372;
const CLOUDS = [
  { x: 230, y: 92, scale: 1, speed: 7 },
  { x: 20, y: 150, scale: 0.62, speed: 4.5 },
  { x: 300, y: 236, scale: 0.5, speed: 3.5 },
  { x: 120, y: 300, scale: 0.4, speed: 2.5 },
];
/** Envelope stripes, outermost first, with their fraction of the full width. */
const BALLOON_STRIPES = [
  { color: '#F2464B', fraction: 1 },
  { color: '#FFF6E5', fraction: 0.76 },
  { color: '#FF7A45', fraction: 0.5 },
  { color: '#FFD24A', fraction: 0.2 },
];
const SWELLS = [
  { y: 512, color: '#1787D0', crestColor: '#6FD0F2', speed: 9 },
  { y: 556, color: '#1170BE', crestColor: '#9FE3F8', speed: -13 },
  { y: 602, color: '#0C56A3', crestColor: '#E4F8FF', speed: 18 },
];

function drawSky(painter: ScenePainter, seconds: number): void {
  painter.fillGradient(0, HORIZON_Y + 1, ['#1763D6', '#3D9BF0', '#8FD3FA', '#FFEFD6']);
  for (const radius of [74, 56, 42]) {
    const pulse = 2 * sampleWave(seconds, 4, radius);
    painter.fillEllipse('rgba(255, 248, 214, 0.2)', 70, 258, radius + pulse);
  }
  painter.fillEllipse('#FFF8D6', 70, 258, 30);
  for (const { x, y, scale, speed } of CLOUDS) {
    painter.drawGroup({ x: wrapPosition(x + speed * seconds, 70), y, scale }, () => {
      painter.fillPath(
        '#FFFFFF',
        'M-52 16a15 15 0 0 1 1-30a21 21 0 0 1 30-13a29 29 0 0 1 55 6a19 19 0 1 1 12 37z',
      );
      painter.fillPath('#DCEEFD', 'M-65 7q30 6 58-1q32 7 63 0q-3 7-10 10h-98q-9 0-13-9z');
    });
  }
  [0, 1, 2].forEach((index) => {
    const x = wrapPosition(70 + 22 * index + 15 * seconds, 60);
    const lift = 4 * sampleWave(seconds, 0.8, 2 * index);
    painter.drawGroup({ x, y: 96 + 13 * ((index * 2) % 3), scale: 1 - 0.15 * index }, () =>
      painter.strokePath('#FFFFFF', 1.8, `M-9 ${lift - 2}Q-4-5 0 0Q4-5 9 ${lift - 2}`),
    );
  });
}

function drawBalloon(painter: ScenePainter, seconds: number): void {
  const x = 186 + 16 * sampleWave(seconds, 11);
  const y = 178 + 11 * sampleWave(seconds, 4.5);
  painter.drawGroup({ x, y, rotation: 0.04 * sampleWave(seconds, 3.5) }, () => {
    painter.strokePath('#5B3A29', 1.2, 'M-13 62L-9 82M13 62L9 82');
    painter.fillEllipse('#FFD24A', 0, 72, 3, 6 + 1.5 * sampleWave(seconds, 0.25));
    for (const { color, fraction } of BALLOON_STRIPES) {
      const [neck, flank, radius] = [15, 34, 52].map((distance) => distance * fraction);
      painter.fillPath(
        color,
        `M${-neck} 60C${-flank} 40 ${-radius} 22 ${-radius} -6A${radius} 52 0 0 1 ${radius} -6` +
          `C${radius} 22 ${flank} 40 ${neck} 60z`,
      );
    }
    painter.fillPath(
      'rgba(70, 20, 90, 0.14)',
      'M6-58A52 52 0 0 1 52-6C52 22 34 40 15 60H6C36 22 52-30 6-58z',
    );
    painter.fillPath('#B92E3F', 'M-16 58h32l-3 7h-26z');
    painter.fillPath('#B9783F', 'M-10 82h20l-2 12q-8 3-16 0z');
    painter.strokePath('#7D4B26', 3, 'M-10 82h20');
  });
}

function drawSea(painter: ScenePainter, seconds: number): void {
  painter.fillPath('#9DC3EE', 'M96 373l44-36q7-5 14 0l17 12l40-38q8-7 16 0l62 62z');
  painter.fillPath('#79AAE4', 'M0 373v-20q16-12 32-3l38 23zM160 373q36-32 70-14l30 14z');
  painter.fillGradient(HORIZON_Y, SWELLS[0].y + 24, ['#6FD6EE', '#2CB0E4', '#1C97DA']);
  for (let index = 0; index < 9; index++) {
    const halfWidth = 12 + 1.6 * index + 7 * sampleWave(seconds, 2.2, 2.4 * index);
    const x = 70 + 7 * sampleWave(seconds, 3.1, 1.7 * index) - halfWidth;
    const color = `rgba(255, 250, 224, ${0.85 - 0.08 * index})`;
    painter.strokePath(color, 2.5, `M${x} ${380 + index * (7 + 0.7 * index)}h${2 * halfWidth}`);
  }
  for (let index = 0; index < 8; index++) {
    const x = wrapPosition(149 * index + (3 + index) * seconds, 30);
    painter.strokePath(
      'rgba(255, 255, 255, 0.4)',
      1.6,
      `M${x} ${396 + 14 * index}q5 4 10 0q5 4 10 0`,
    );
  }
}

function drawHeadland(painter: ScenePainter, seconds: number): void {
  painter.fillEllipse('rgba(255, 255, 255, 0.6)', 316, 420, 104 + 4 * sampleWave(seconds, 3), 8);
  painter.fillPath('#E9C49A', 'M224 420l12-30l10-8l5-20H360v60z');
  painter.fillPath('#C79B78', 'M270 421l9-28l-3-30h22l6 34l-6 25zM326 422l8-32l-4-27h30v59z');
  painter.fillPath('#2E9E6E', 'M286 352q36-42 74-38v44z');
  painter.drawGroup({ x: 282, y: 350 }, () => {
    painter.fillEllipse(`rgba(255, 240, 170, ${0.3 + 0.3 * sampleWave(seconds, 2)})`, 0, -72, 17);
    painter.fillPath('#FFFFFF', 'M-13 0l5-64h16l5 64z');
    painter.fillPath('#F2464B', 'M-12-13l1-13h22l1 13zM-10-39l1-13h18l1 13zM-10-78l10-10l10 10z');
    painter.fillPath('#FFE27A', 'M-6-78h12v13h-12z');
    painter.fillPath('rgba(30, 50, 110, 0.14)', 'M4-64h4l5 64H6z');
    painter.strokePath('#27406B', 3, 'M-10-64h20');
  });
  painter.fillPath(
    '#54C37F',
    'M246 368q6-22 44-22q36-8 70 2v24q-14 8-28 0q-16 9-32 0q-16 8-28-1q-16 7-26-3z',
  );
}

function drawSailboat(painter: ScenePainter, seconds: number): void {
  const x = 158 + 20 * sampleWave(seconds, 17);
  painter.fillEllipse('rgba(10, 80, 160, 0.25)', x + 4, 471, 40, 4);
  const y = 458 + 2 * sampleWave(seconds, 2.6);
  painter.drawGroup({ x, y, rotation: 0.06 * sampleWave(seconds, 2.6, 1) }, () => {
    painter.fillPath('#FFFFFF', 'M-2-76Q-12-34-34-7H-2z');
    painter.fillPath('#FFD24A', 'M3-66Q28-40 31-7H3z');
    painter.strokePath('#27406B', 2, 'M0 0V-84');
    painter.fillPath(
      '#F2464B',
      `M-1-85l-14 ${4 + 2 * sampleWave(seconds, 0.6)}L-1-77zM-37-2h77q-6 14-18 14h-46q-10 0-13-14z`,
    );
    painter.strokePath('#FFFFFF', 2.5, 'M-37-2h77');
  });
}

/** A balloon over a bay. Blue dominates, and the left half is brighter than the right. */
export function drawCoastScene(painter: ScenePainter, seconds: number): void {
  drawSky(painter, seconds);
  drawSea(painter, seconds);
  drawHeadland(painter, seconds);
  drawBalloon(painter, seconds);
  drawSailboat(painter, seconds);
  for (const { y, color, crestColor, speed } of SWELLS) {
    const crest = `M${((y + speed * seconds) % 140) - 140} ${y + 3 * sampleWave(seconds, 3.4, y)}q35-15 70 0${'t70 0'.repeat(9)}`;
    painter.fillPath(color, `${crest}V${Math.min(y + 64, SCENE_HEIGHT)}H-280z`);
    painter.strokePath(crestColor, 2.5, crest);
  }
}
