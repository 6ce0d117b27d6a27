import { sampleWave, SCENE_HEIGHT, type ScenePainter } from './scene-painter';

const SKIN = '#D98F5F';
const SKIN_SHADOW = '#BF7348';
const HAIR = '#43202F';
const SWEATER = '#FFC63F';
const SWEATER_SHADOW = '#F2A526';
const BLINK_PERIOD_SECONDS = 3.3;
const BLINK_SECONDS = 0.14;
const LEAF_ANGLES = [-0.75, 0.62, -0.38, 0.28, -0.05];
const FINGERS = 'M-16-24l-9-26M-6-28l-5-32M5-28l1-35M15-24l7-31M14-10l22-15';

function drawRoom(painter: ScenePainter, seconds: number): void {
  painter.fillGradient(0, SCENE_HEIGHT, ['#E2405F', '#F9676A', '#FF9B72']);
  painter.fillEllipse('rgba(255, 226, 190, 0.16)', 196, 300, 190);
  painter.fillEllipse('rgba(255, 226, 190, 0.2)', 196, 300, 152);
  painter.strokePath('#8E2444', 1.6, 'M-10 64Q170 168 370 40');
  for (let index = 1; index < 9; index++) {
    const fraction = index / 9;
    const x = -10 + fraction * (360 + 20 * fraction);
    const y = 64 + fraction * (208 - 232 * fraction);
    const glowOpacity = 0.24 + 0.16 * sampleWave(seconds, 1.8, 2 * index);
    painter.fillEllipse(`rgba(255, 236, 170, ${glowOpacity})`, x, y + 12, 15);
    painter.fillEllipse('#FFF1BF', x, y + 12, 6, 7.5);
    painter.strokePath('#8E2444', 4.5, `M${x} ${y + 1}v2`);
  }
  LEAF_ANGLES.forEach((angle, index) => {
    const rotation = angle + 0.035 * sampleWave(seconds, 4, index);
    painter.drawGroup({ x: 340, y: 560, scale: 0.85 + 0.09 * index, rotation }, () => {
      painter.fillPath(
        index % 2 ? '#2C9878' : '#1C7565',
        'M0-40C-34-80-24-130 0-164C24-130 34-80 0-40z',
      );
      painter.strokePath('#6CC79B', 2, 'M0 0V-138');
    });
  });
  painter.fillPath('#FFF6E5', 'M306 540h60v100h-50z');
  painter.strokePath('#F3D9BC', 12, 'M308 538h60');
}

function drawFace(painter: ScenePainter, seconds: number): void {
  const isBlinking = seconds % BLINK_PERIOD_SECONDS > BLINK_PERIOD_SECONDS - BLINK_SECONDS;
  const browY = -25 - 1.5 * sampleWave(seconds, 2.4);
  for (const side of [-1, 1]) {
    const eyeX = 27 * side;
    painter.fillEllipse('rgba(240, 84, 92, 0.36)', 42 * side, 25, 13, 9);
    painter.strokePath(HAIR, 3.6, `M${eyeX - 10} ${browY}q10-7 20 0`);
    if (isBlinking) {
      painter.strokePath(HAIR, 3.2, `M${eyeX - 8} -2q8 6 16 0`);
    } else {
      painter.fillEllipse(HAIR, eyeX, -2, 7, 9);
      painter.strokePath(HAIR, 2.4, `M${eyeX + 5 * side} -6l${6 * side} -3`);
      painter.fillEllipse('#FFFFFF', eyeX - 2.2, -5.5, 2.5);
    }
  }
  painter.strokePath('#A95F39', 3, 'M-6 17q6 6 12 0');
  painter.drawGroup({ y: 34, scale: 1 + 0.08 * sampleWave(seconds, 1.2) }, () => {
    painter.fillPath('#7B1F35', 'M-22-1q22 5 44 0a22 24 0 0 1-44 0z');
    painter.fillPath('#FFFFFF', 'M-19 0q19 4 38 0l-2 6q-17 4-34 0z');
    painter.fillPath('#F7707B', 'M-12 19q12-11 24 0q-12 8-24 0z');
  });
}

function drawHair(painter: ScenePainter): void {
  painter.fillEllipse(HAIR, 0, -16, 88, 92);
  for (let index = 0; index < 13; index++) {
    const angle = 0.41 * (index - 6);
    painter.fillEllipse(HAIR, 82 * Math.sin(angle), -14 - 88 * Math.cos(angle), 28);
  }
  painter.strokePath(
    '#6B3646',
    3,
    'M-88-40q0-16 14-20M-48-104q12-12 26-8M52-98q16 2 20 16M92-8q8 12 2 24',
  );
}

function drawHead(painter: ScenePainter, seconds: number): void {
  for (const side of [-1, 1]) {
    painter.fillEllipse(SKIN_SHADOW, 67 * side, 8, 11, 14);
    painter.strokePath('#FFE08A', 3.2, `M${69 * side} 19a11 12 0 1 0 0.1 0`);
  }
  painter.fillPath(SKIN, 'M-66-14a66 64 0 0 1 132 0v18c0 44-30 74-66 74S-66 48-66 4z');
  painter.fillPath(
    HAIR,
    'M-72-6q24-12 26-36q24 8 44-8q12-6 18-14q6 20 32 22q2 26 24 36v-50L30-92h-60l-42 36z',
  );
  drawFace(painter, seconds);
  painter.drawGroup({ x: 60, y: -62, rotation: 0.1 * sampleWave(seconds, 3) }, () => {
    for (let index = 0; index < 6; index++) {
      painter.drawGroup({ rotation: (index * Math.PI) / 3 }, () =>
        painter.fillEllipse('#FFF6E5', 0, -13, 7, 10),
      );
    }
    painter.fillEllipse(SWEATER, 0, 0, 7);
  });
}

function drawWavingArm(painter: ScenePainter, seconds: number): void {
  painter.strokePath(SWEATER_SHADOW, 52, 'M128 462L62 540');
  painter.drawGroup({ x: 60, y: 540, rotation: -0.06 + 0.1 * sampleWave(seconds, 0.9) }, () => {
    painter.drawGroup({ y: -122, rotation: 0.2 * sampleWave(seconds, 0.9, -0.6) }, () => {
      [SKIN_SHADOW, SKIN].forEach((color, index) => {
        const inset = 2 * index;
        painter.strokePath(color, 28 - 2 * inset, 'M0 16V-8');
        painter.fillEllipse(color, 0, -18, 23 - inset);
        painter.strokePath(color, 13 - 2 * inset, FINGERS);
      });
    });
    painter.fillPath(SWEATER, 'M-20-104h40l8 104a28 28 0 0 1-56 0z');
    painter.strokePath('#FFF6E5', 12, 'M-16-107h32');
  });
}

/** A person who waves at the camera. Red dominates, and the raised hand is on the left. */
export function drawPortraitScene(painter: ScenePainter, seconds: number): void {
  const head = {
    x: 196 + 3 * sampleWave(seconds, 3.6),
    y: 296 + 2 * sampleWave(seconds, 1.8),
    rotation: 0.05 * sampleWave(seconds, 3.6),
  };
  drawRoom(painter, seconds);
  painter.drawGroup(head, () => drawHair(painter));
  drawWavingArm(painter, seconds);
  painter.fillPath(SWEATER, 'M104 640V486q0-62 60-72h66q72 10 84 78l16 148z');
  painter.strokePath(SWEATER_SHADOW, 4, 'M276 520l6 120');
  painter.strokePath('#FFF6E5', 7, `M112 508${'l13-11l13 11'.repeat(6)}`);
  painter.strokePath('#F2564F', 7, `M112 530${'l13-11l13 11'.repeat(6)}`);
  painter.fillPath(SKIN_SHADOW, 'M174 356h44v46q2 10 14 13q-8 32-36 32t-36-32q12-3 14-13z');
  painter.strokePath('#FFF6E5', 11, 'M160 418q8 30 36 30t36-30');
  painter.drawGroup(head, () => drawHead(painter, seconds));
}
