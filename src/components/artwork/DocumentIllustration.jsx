import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const drawingsByCode = {
  KTP: <IdentityCard fill="#BFE0F2" stroke="#1D5F8A" />,
  KIA: <IdentityCard fill="#F9D0D6" stroke="#B23A55" />,
  KK: <FamilyCard fill="#D5EBDD" stroke="#23684A" />,
  OTHER: <Certificate fill="#F5E6B8" stroke="#8A5A00" />,
};

/** @param {{ code: 'KTP' | 'KK' | 'KIA' | 'OTHER' }} props */
export function DocumentIllustration({ code, width = 48, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={(width * 46) / 56} viewBox="0 0 56 46">
        {drawingsByCode[code]}
      </Svg>
    </View>
  );
}

function Lines(props) {
  return <Path strokeWidth={2} strokeLinecap="round" {...props} />;
}

function IdentityCard({ fill, stroke }) {
  return (
    <>
      <Rect x={1} y={5} width={54} height={36} rx={5} fill={fill} />
      <Lines d="M16 10.2h24" stroke={stroke} strokeWidth={2.5} />
      <Lines
        d="M7 18h22M7 23h16M7 28h20M7 33h12"
        stroke={stroke}
        opacity={0.5}
      />
      <Rect x={37} y={16} width={13} height={17} rx={2} fill={stroke} />
      <Circle cx={43.5} cy={22.5} r={3} fill="#FFFFFF" />
      <Path d="M38.5 33a5 5.5 0 0 1 10 0z" fill="#FFFFFF" />
    </>
  );
}

function FamilyCard({ fill, stroke }) {
  return (
    <>
      <Rect x={1} y={4} width={54} height={38} rx={4} fill={fill} />
      <Lines d="M18 9.2h20" stroke={stroke} strokeWidth={2.5} />
      {[19, 26.5, 34].map(y => (
        <Circle key={y} cx={9} cy={y} r={2.3} fill={stroke} />
      ))}
      <Lines d="M16 19h16M16 26.5h12M16 34h14" stroke={stroke} opacity={0.5} />
      <Lines d="M39 19h10M39 26.5h10M39 34h10" stroke={stroke} opacity={0.3} />
    </>
  );
}

function Certificate({ fill, stroke }) {
  return (
    <>
      <Rect x={11} y={1} width={34} height={44} rx={4} fill={fill} />
      <Lines d="M20 8.2h16" stroke={stroke} strokeWidth={2.5} />
      <Lines d="M17 16h22M17 21h22M17 26h13" stroke={stroke} opacity={0.45} />
      <Circle cx={35} cy={35} r={5} fill="#C99A1E" />
      <Circle cx={35} cy={35} r={2.5} fill="none" stroke="#FFFFFF" />
    </>
  );
}
