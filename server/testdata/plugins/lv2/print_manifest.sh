#!/bin/sh
# Usage: print_manifest.sh PLUGIN
# Prints the manifest.ttl of the test plugin that PLUGIN.c implements.
set -eu

plugin=$1
uri="urn:plughop:test:$plugin"
port_index=0

# Arguments: name, class.
print_header() {
  cat <<END
@prefix atom: <http://lv2plug.in/ns/ext/atom#> .
@prefix doap: <http://usefulinc.com/ns/doap#> .
@prefix foaf: <http://xmlns.com/foaf/0.1/> .
@prefix lv2: <http://lv2plug.in/ns/lv2core#> .
@prefix midi: <http://lv2plug.in/ns/ext/midi#> .
@prefix patch: <http://lv2plug.in/ns/ext/patch#> .
@prefix pset: <http://lv2plug.in/ns/ext/presets#> .
@prefix rdf: <http://www.w3.org/1999/02/22-rdf-syntax-ns#> .
@prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> .
@prefix state: <http://lv2plug.in/ns/ext/state#> .
@prefix time: <http://lv2plug.in/ns/ext/time#> .
@prefix units: <http://lv2plug.in/ns/extensions/units#> .
@prefix urid: <http://lv2plug.in/ns/ext/urid#> .
@prefix work: <http://lv2plug.in/ns/ext/worker#> .

<$uri> a lv2:Plugin, $2 ; doap:name "$1" ; doap:maintainer [ foaf:name "Plughop" ] ;
  lv2:binary <plugin.so> ; lv2:requiredFeature urid:map .
END
}

# Arguments: classes, symbol, name, optional further statements.
print_port() {
  echo "<$uri> lv2:port [ a $1 ; lv2:index $port_index ; lv2:symbol \"$2\" ; lv2:name \"$3\" ; ${4:-} ] ."
  port_index=$((port_index + 1))
}

# Arguments: Input or Output, then the symbols.
print_audio_ports() {
  direction=$1
  shift
  for symbol in "$@"; do
    print_port "lv2:${direction}Port, lv2:AudioPort" "$symbol" "$symbol"
  done
}

# Arguments: symbol, name, minimum, maximum, default, optional further statements.
print_parameter() {
  print_port 'lv2:InputPort, lv2:ControlPort' "$1" "$2" "lv2:minimum $3 ; lv2:maximum $4 ; lv2:default $5 ; ${6:-}"
}

# Prints the header and the ports of instrument.h. Argument: name.
print_instrument() {
  print_header "$1" lv2:InstrumentPlugin
  print_port 'lv2:InputPort, atom:AtomPort' events Events \
    'atom:bufferType atom:Sequence ; atom:supports midi:MidiEvent, time:Position, patch:Message'
  print_audio_ports Output left right
  print_parameter level Level 0 1 0.5
}

# Arguments: label, value of the level parameter.
print_preset() {
  echo "<$uri#$1> a pset:Preset ; lv2:appliesTo <$uri> ; rdfs:label \"$1\" ;"
  echo "  lv2:port [ lv2:symbol \"level\" ; pset:value $2 ] ."
}

case $plugin in
probe)
  print_instrument 'Test Probe'
  print_parameter signal Signal 0 4 0 'lv2:portProperty lv2:integer, lv2:enumeration ; lv2:scalePoint
    [ rdfs:label "Constant" ; rdf:value 0 ], [ rdfs:label "Cosine" ; rdf:value 1 ],
    [ rdfs:label "Transport" ; rdf:value 2 ], [ rdfs:label "MIDI" ; rdf:value 3 ],
    [ rdfs:label "Meter" ; rdf:value 4 ]'
  print_preset Loud 1.0
  print_preset Quiet 0.125
  ;;
faults) print_instrument 'Test Faults' ;;
hang_on_close) print_instrument 'Test Hang On Close' ;;
crash_on_restore) print_instrument 'Test Crash On Restore' ;;
crash_on_scan) print_instrument 'Test Crash On Scan' ;;
hang_on_scan) print_instrument 'Test Hang On Scan' ;;
state)
  print_instrument 'Test State'
  print_parameter state_kibibytes 'State Size' 1 70000 1 'lv2:portProperty lv2:integer'
  ;;
property)
  print_instrument 'Test Property'
  print_port 'lv2:OutputPort, atom:AtomPort' notify Notify 'atom:bufferType atom:Sequence ; atom:supports patch:Message'
  echo "<$uri> lv2:requiredFeature work:schedule, state:loadDefaultState ; patch:writable <$uri#scale> ;"
  echo "  state:state [ <$uri#file> <scale.txt> ] ."
  echo "<$uri#scale> a lv2:Parameter ; rdfs:label \"Scale\" ; rdfs:range atom:Float ;"
  echo '  lv2:minimum 0 ; lv2:maximum 2 ; lv2:default 1 .'
  ;;
multi_output)
  print_instrument 'Test Multi Output'
  for number in $(seq 3 16); do
    print_audio_ports Output "output_$number"
  done
  ;;
many_parameters)
  print_instrument 'Test Many Parameters'
  for number in $(seq 4999); do
    print_parameter "parameter_$number" "Parameter $number" 0 1 0
  done
  ;;
gain)
  print_header 'Test Gain' lv2:AmplifierPlugin
  print_audio_ports Input input_left input_right
  print_audio_ports Output output_left output_right
  print_parameter gain Gain 0 4 0.5
  print_parameter offset Offset -1 1 0
  print_parameter delay Delay 0 4800 0 'lv2:portProperty lv2:integer ; units:unit units:frame'
  print_port 'lv2:OutputPort, lv2:ControlPort' latency Latency 'lv2:designation lv2:latency'
  ;;
mono)
  print_header 'Test Mono' lv2:UtilityPlugin
  print_audio_ports Input input
  print_audio_ports Output output
  ;;
sidechain)
  print_header 'Test Sidechain' lv2:UtilityPlugin
  print_port 'lv2:InputPort, lv2:AudioPort' sidechain Sidechain 'lv2:portProperty lv2:isSideChain'
  print_audio_ports Input input_left input_right
  print_audio_ports Output output_left output_right
  ;;
*)
  echo "unknown test plugin: $plugin" >&2
  exit 1
  ;;
esac
