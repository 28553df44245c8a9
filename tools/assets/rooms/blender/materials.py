"""Converts the material descriptions of modeling/materials.js to Cycles node trees."""

import bpy


def add_node(tree, node_type, inputs, **properties):
    """Adds a node. Each value of `inputs` is a constant or an output socket to link."""
    node = tree.nodes.new(node_type)
    for name, value in properties.items():
        setattr(node, name, value)
    for key, value in inputs.items():
        if isinstance(value, bpy.types.NodeSocket):
            tree.links.new(value, node.inputs[key])
        else:
            node.inputs[key].default_value = value
    return node.outputs[0]


def create_material(name, description):
    material = bpy.data.materials.new(name)
    material.use_nodes = True
    # Screens and indicator lamps are too weak to be worth a share of the light samples.
    material.cycles.sample_as_light = False
    tree = material.node_tree
    color = (*description["color"], 1)
    roughness = description["roughness"]
    inputs = {"Metallic": description["metalness"], "Clearcoat": description["clearcoat"]}

    if "texturePath" in description:
        texture = add_node(tree, "ShaderNodeTexImage", {}, image=bpy.data.images.load(description["texturePath"]))
        color = add_node(tree, "ShaderNodeMixRGB", {0: 1, 1: color, 2: texture}, blend_type="MULTIPLY")
        # Dark texels are joints and grime: up to 1.6 times as rough, and recessed.
        roughness = add_node(tree, "ShaderNodeMapRange", {0: texture, 3: roughness * 1.6, 4: roughness})
        if description["bumpHeight"] > 0:
            inputs["Normal"] = add_node(tree, "ShaderNodeBump", {"Height": texture, "Distance": description["bumpHeight"]})

    if description["emission"] > 0:
        shader = add_node(tree, "ShaderNodeEmission", {"Color": color, "Strength": description["emission"]})
    else:
        shader = add_node(tree, "ShaderNodeBsdfPrincipled", {**inputs, "Base Color": color, "Roughness": roughness})
    tree.links.new(shader, tree.nodes["Material Output"].inputs["Surface"])
    return material
