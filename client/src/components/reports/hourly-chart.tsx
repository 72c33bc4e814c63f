import type { HourlyCirculation } from "@lamplight/contracts";
import { useState } from "react";
import { View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { FONT_FAMILIES } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import { formatHour, getAxisTicks, selectChartHours } from "@/src/utils/hourly-chart";
import { Text } from "../ui/text";

const CHART_HEIGHT = 176;
const PLOT = { top: 8, bottom: 152, left: 28, rightMargin: 6 };
const LABEL_FONT_SIZE = 12;
const LABEL_GAP = 6;
const MIN_HOUR_LABEL_WIDTH = 48;
/** One bar's share of an hour's width. */
const BAR_WIDTH_RATIO = 0.36;

/** Amber is too pale on white, so its bars get a dark edge. */
const SERIES = [
  { field: "issues", label: "Issues", fill: "brand", stroke: "brand" },
  { field: "returns", label: "Returns", fill: "lamp", stroke: "lampInk" },
] as const;

function Legend() {
  const colors = useColors();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5">
      {SERIES.map(({ label, fill, stroke }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View
            style={{ backgroundColor: colors[fill], borderColor: colors[stroke] }}
            className="h-3 w-3 rounded-sm border"
          />
          <Text variant="caption" color="inkSoft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Plot({ hours, width }: { hours: HourlyCirculation[]; width: number }) {
  const colors = useColors();
  const labelProps = {
    fill: colors.inkSoft,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: LABEL_FONT_SIZE,
  };

  const ticks = getAxisTicks(
    Math.max(...hours.flatMap(({ issues, returns }) => [issues, returns]))
  );
  const unitHeight = (PLOT.bottom - PLOT.top) / Math.max(...ticks);
  const hourWidth = (width - PLOT.left - PLOT.rightMargin) / hours.length;
  const barWidth = hourWidth * BAR_WIDTH_RATIO;
  const labelInterval = Math.ceil(MIN_HOUR_LABEL_WIDTH / hourWidth);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map((tick) => (
        <G key={tick} transform={`translate(0 ${PLOT.bottom - tick * unitHeight})`}>
          <Line x1={PLOT.left} x2={width} stroke={tick === 0 ? colors.outline : colors.divider} />
          <SvgText
            {...labelProps}
            x={PLOT.left - LABEL_GAP}
            y={LABEL_FONT_SIZE / 3}
            textAnchor="end"
          >
            {String(tick)}
          </SvgText>
        </G>
      ))}
      {hours.map((counts, hourIndex) => (
        <G
          key={counts.hour}
          transform={`translate(${PLOT.left + (hourIndex + 0.5) * hourWidth} ${PLOT.bottom})`}
        >
          {SERIES.map(
            ({ field, fill, stroke }, seriesIndex) =>
              counts[field] > 0 && (
                <Rect
                  key={field}
                  x={(seriesIndex - 1) * barWidth}
                  y={-counts[field] * unitHeight}
                  width={barWidth - 1}
                  height={counts[field] * unitHeight}
                  rx={1.5}
                  fill={colors[fill]}
                  stroke={colors[stroke]}
                />
              )
          )}
          {hourIndex % labelInterval === 0 && (
            <SvgText {...labelProps} y={LABEL_GAP + LABEL_FONT_SIZE} textAnchor="middle">
              {formatHour(counts.hour)}
            </SvgText>
          )}
        </G>
      ))}
    </Svg>
  );
}

/** `hours` must include at least one issue or return. */
export function HourlyChart({ hours }: { hours: HourlyCirculation[] }) {
  const [width, setWidth] = useState(0);
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label="Bar chart of issues and returns by hour. The figures follow as a list."
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot hours={selectChartHours(hours)} width={width} />}
      </View>
      <Legend />
    </View>
  );
}
